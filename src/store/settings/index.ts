export {APPEARANCES, settingsChanged, settingsSlice} from './settings.slice';
export type {Settings} from './settings.slice';
