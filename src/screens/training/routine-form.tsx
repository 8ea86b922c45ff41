const RoutineForm = () => null;

export default RoutineForm;
