import EditorScreen from './EditorScreen';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';
import { RADII } from '../../constants/theme';

/** An editor without its form: `query` is loading or has failed, or children say why there is none. */
const EditorPlaceholder = ({ title, query, children }) => (
  <EditorScreen title={title}>
    {query.isPending && <Skeleton count={3} height={120} radius={RADII.card} />}
    {query.isError && <ErrorState onRetry={query.refetch} />}
    {query.isSuccess && children}
  </EditorScreen>
);

export default EditorPlaceholder;
