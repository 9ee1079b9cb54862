import Icon from '../common/Icon';

/** Marks a record whose change is waiting to sync. Its parent's label must say so too. */
const PendingIcon = () => <Icon name="cloud-offline-outline" size={14} color="textSecondary" />;

export default PendingIcon;
