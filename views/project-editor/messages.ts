import {MAX_LENGTH} from '../../domain/limits';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('projectEditor', {
  newTitle: 'New project',
  editTitle: 'Edit project',
  readOnlyTitle: 'Project details',
  ownerOnly: 'Only the project’s owner can change these details.',
  create: 'Create project',
  name: 'Project name',
  company: 'Production company',
  optional: 'Optional',
  slatingStyle: 'Slating style',
  US: 'US',
  UK: 'UK',
  USHint: 'Scene and setup letter: 24, 24A, 24B.',
  UKHint: 'One running slate number: 312, 313, 314.',
  episodic: 'Episodic',
  USEpisodicHint: 'The episode comes first: 104/24A',
  UKEpisodicHint: 'The episode comes first: 104 / 312',
  slatesKept:
    'This applies to new takes. Takes that are already logged keep their slates.',
  distanceUnit: 'Distances',
  imperial: 'Feet',
  metric: 'Metres',
  paperSize: 'Report paper',
  A4: 'A4',
  Letter: 'Letter',
  logo: 'Logo',
  logoHint: 'Printed on every PDF',
  noLogo: 'No logo',
  chooseLogo: 'Choose',
  chooseLogoLabel: 'Choose logo',
  changeLogo: 'Change',
  changeLogoLabel: 'Change logo',
  removeLogo: 'Remove logo',
  permissionDenied:
    'Rollsheet has no access to your photos. Allow it in your phone’s settings, or carry on without a logo.',
  unreadable:
    'That image could not be read. Choose another JPEG or PNG, or carry on without it.',
  logoNotSaved:
    'The project was saved, but the change to its logo was not. Free up some storage and try again.',
  guide: 'Setting up a project',
  nameRequired: 'Enter the project’s name.',
  nameTooLong: `Keep the name to ${MAX_LENGTH.name} characters.`,
  companyTooLong: `Keep the company to ${MAX_LENGTH.name} characters.`,
});
