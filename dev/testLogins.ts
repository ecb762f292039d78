/** The accounts of the preview's side panel. They exist on the emulators only. */
export const TEST_LOGINS = [
  {email: 'first-ac@example.com', role: '1st AC'},
  {email: 'unit2@example.com', role: 'Second unit'},
  {email: 'editorial@example.com', role: 'Editorial'},
] as const;
