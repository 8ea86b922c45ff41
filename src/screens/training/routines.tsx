const Routines = () => null;

export default Routines;
