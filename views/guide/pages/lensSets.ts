import Aperture from 'lucide-react-native/icons/aperture';
import {createGuidePage} from '../guidePageModel';

export const lensSets = createGuidePage('lensSets', {
  icon: Aperture,
  title: 'Lens sets',
  summary: 'Tell matching lenses apart, down to the serial.',
  sections: [
    {
      heading: 'Add a set',
      steps: [
        'Open <b>Library</b> on the project’s home screen, tap <b>Add lenses</b> and choose <b>A whole set</b>.',
        'Name the set, such as Set 1, and tap the focal lengths in the case.',
        'Enter each serial. For a zoom, tap <b>Another lens</b> and type its range, such as 24-290.',
      ],
      paragraphs: [
        'Matching focal lengths are grouped across sets. The lens sheet on Log shows each set with its serials, so a take records the exact lens, and the Lens List shows everything that was shot on it.',
      ],
    },
    {
      heading: 'Paste the rental list',
      steps: [
        'Copy the cells from the spreadsheet, with their headings: Set, Focal length, Make and Serial, in any order. An order with a Description column works too.',
        'In Library, tap <b>Add lenses</b>, choose <b>Paste a rental list</b> and tap <b>Paste from clipboard</b>.',
        'Check the preview, then add the lenses. A row that can’t be read is named, with the reason.',
      ],
      paragraphs: [
        '<b>Copy from another project</b> brings over the lenses, filters, LUTs and crew of your last job.',
      ],
    },
    {
      heading: 'A lens that isn’t in the list',
      paragraphs: [
        'Tap <b>Add lens</b> in the lens sheet, without leaving Log. A lens that you delete still prints on the takes that used it.',
      ],
    },
  ],
});
