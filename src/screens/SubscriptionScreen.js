const SubscriptionScreen = () => null;

export default SubscriptionScreen;
