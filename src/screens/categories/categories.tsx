const Categories = () => null;

export default Categories;
