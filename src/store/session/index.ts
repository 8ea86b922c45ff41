export {
  dayChanged,
  problemMet,
  problemSeen,
  sessionSlice,
  sheetClosed,
  sheetOpened,
} from './session.slice';
