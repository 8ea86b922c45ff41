const Subscriptions = () => null;

export default Subscriptions;
