const Timers = () => null;

export default Timers;
