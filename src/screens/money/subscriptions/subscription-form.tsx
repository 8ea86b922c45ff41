const SubscriptionForm = () => null;

export default SubscriptionForm;
