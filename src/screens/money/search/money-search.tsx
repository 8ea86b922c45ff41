const MoneySearch = () => null;

export default MoneySearch;
