export {
  dayChanged,
  problemMet,
  problemSeen,
  sessionSlice,
} from './session.slice';
