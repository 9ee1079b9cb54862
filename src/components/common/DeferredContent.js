import { useIsFirstRender } from '../../hooks/useIsFirstRender';

/** Mounts `children` in a background render, after its parent's first frame. */
const DeferredContent = ({ children }) => (useIsFirstRender() ? null : children);

export default DeferredContent;
