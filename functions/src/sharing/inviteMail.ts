import type {Permission} from '../../../domain/roles';
import {
  renderButton,
  renderHtmlDocument,
  renderParagraph,
} from '../mail/htmlLayout';
import type {MailContent} from '../mail/sendMail';

interface InviteDetails {
  projectName: string;
  ownerAddress: string;
  inviteeAddress: string;
  permission: Permission;
  inviteUrl: string;
  lifetimeDays: number;
}

const PERMISSION_DESCRIPTIONS: Record<Permission, string> = {
  read: 'You’ll be able to browse takes and make reports.',
  write: 'You’ll be able to log and edit takes, and make reports.',
};

export const buildInviteMail = (details: InviteDetails): MailContent => {
  const projectName = details.projectName.replace(/[\s\p{Cc}]+/gu, ' ');
  const introduction = `${details.ownerAddress} shared the camera reports for “${projectName}” with you. ${PERMISSION_DESCRIPTIONS[details.permission]}`;
  const instruction = `Open the invite on your phone and sign in to Rollsheet as ${details.inviteeAddress}. It works once, for the next ${details.lifetimeDays} days.`;
  const footnote =
    'Joining a project needs a Rollsheet subscription or free trial. Not expecting this invite? You can ignore it.';
  return {
    subject: `You’re invited to “${projectName}” on Rollsheet`,
    text: [introduction, details.inviteUrl, instruction, footnote].join('\n\n'),
    html: renderHtmlDocument({
      title: `Join ${projectName}`,
      bodyHtml: [
        renderParagraph(introduction),
        renderButton('Open the invite', details.inviteUrl),
        renderParagraph(instruction),
      ].join('\n'),
      footnote,
    }),
  };
};
