export type SlateStep = 'setup' | 'scene';

/** The sheet that is open on Log. */
export type LogSheet =
  | {name: 'day' | 'camera' | 'rolling' | 'scene' | 'slate'}
  | {name: 'roll'; cameraId: string}
  | {name: 'unlogged'; step: SlateStep}
  | {name: 'note'; takeId: string};
