import FormattersProvider from './FormattersProvider';
import { useUserQuery } from '../../hooks/userQueries';
import { TimezoneContext, UserContext } from '../../hooks/useUser';
import { useSyncStore } from '../../store/syncStore';
import FirstSyncPlaceholder from '../sync/FirstSyncPlaceholder';

const selectAwaitsFirstPage = ({ firstPullRecordCount, hasFailed }) =>
  firstPullRecordCount === 0 && !hasFailed;

/** Renders `children` once the user's record is stored, so that screens never lack it. */
const UserProvider = ({ children }) => {
  const { data: user, error } = useUserQuery();
  const awaitsFirstPage = useSyncStore(selectAwaitsFirstPage);

  if (error) throw error;
  if (user === undefined) return null;

  // The record is missing after a reinstall on iOS, whose keychain keeps the tokens.
  if (user === null || awaitsFirstPage) return <FirstSyncPlaceholder />;

  return (
    <UserContext value={user}>
      <TimezoneContext value={user.timezone}>
        <FormattersProvider>{children}</FormattersProvider>
      </TimezoneContext>
    </UserContext>
  );
};

export default UserProvider;
