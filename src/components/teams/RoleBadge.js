import { useTranslation } from 'react-i18next';

import Badge from '../common/Badge';

const RoleBadge = ({ role }) => {
  const { t } = useTranslation();
  const label = t(`teams.roles.${role}`);

  return role === 'owner' ? (
    <Badge icon="key" label={label} />
  ) : (
    <Badge tone="neutral" label={label} />
  );
};

export default RoleBadge;
