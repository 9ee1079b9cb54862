const CategoriesScreen = () => null;

export default CategoriesScreen;
