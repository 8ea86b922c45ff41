const JobForm = () => null;

export default JobForm;
