const Catalogue = () => null;

export default Catalogue;
