import Icon from '../common/Icon';

/** Marks a card whose change waits for a connection. */
const PendingIcon = () => <Icon name="cloud-offline-outline" size={14} color="textSecondary" />;

export default PendingIcon;
