import Pencil from 'lucide-react-native/icons/pencil';
import {createGuidePage} from '../guidePageModel';

export const editingTakes = createGuidePage('editingTakes', {
  icon: Pencil,
  title: 'Correcting takes',
  summary: 'A wrong lens, a missed clip or a take on the wrong roll.',
  sections: [
    {
      heading: 'Edit a take',
      paragraphs: [
        'Tap a take in any list, or press and hold it. You can change every field, move it to another day or open roll, or delete it. A deletion offers <b>Undo</b>.',
      ],
    },
    {
      heading: 'A whole setup is wrong',
      paragraphs: [
        'Open one take of the setup and correct the lens or setting. Turn on <b>Apply to the whole setup</b> before you save, and that camera’s other takes of the slate on that day get the same change. If Log is still on the setup, so does the next take.',
      ],
    },
    {
      heading: 'A missed clip',
      paragraphs: [
        'Open the take next to the gap and choose <b>Insert a missed clip</b>. Say whether it was a false clip or a take, and the rest of the roll is renumbered in one step. If the roll is closed, reopen it under <b>Rolls</b> first.',
      ],
    },
    {
      heading: 'Find a take',
      paragraphs: [
        '<b>All takes</b>, under the list on Log, shows the whole project by day and roll. Search by slate, lens or note, or show only circled takes.',
      ],
    },
  ],
});
