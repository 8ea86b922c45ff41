const Wallets = () => null;

export default Wallets;
