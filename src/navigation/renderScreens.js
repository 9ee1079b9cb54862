/** A navigator accepts only its own `Screen` elements as children, so this is no component. */
export const renderScreens = ({ Screen }, routes) =>
  Object.entries(routes).map(([name, getComponent]) => (
    <Screen key={name} name={name} getComponent={getComponent} />
  ));
