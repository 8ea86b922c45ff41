const JobPayment = () => null;

export default JobPayment;
