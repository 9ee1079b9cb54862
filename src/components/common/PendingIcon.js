import Icon from './Icon';

/** Marks a record whose change is waiting to sync. Its parent's label must say so too. */
const PendingIcon = ({ size = 14 }) => (
  <Icon name="cloud-offline-outline" size={size} color="textSecondary" />
);

export default PendingIcon;
