const WalletForm = () => null;

export default WalletForm;
