import FileText from 'lucide-react-native/icons/file-text';
import {createGuidePage} from '../guidePageModel';

export const reports = createGuidePage('reports', {
  icon: FileText,
  title: 'Reports',
  summary: 'Camera reports, camera lists and lens lists, as PDF and CSV.',
  sections: [
    {
      heading: 'Make a report',
      steps: [
        'Open <b>Reports</b>. It starts on the day that Log is on. A second unit’s day is a separate choice.',
        'Choose the type, then the day, camera and roll.',
        'Choose <b>PDF</b>, <b>CSV</b> or both. The files to be made are listed below.',
        'Tap <b>Preview</b> to read one, or <b>Share/Save</b> to keep them.',
      ],
      paragraphs: [
        'Files are made on the phone, with no signal needed. Previewing and saving are always free.',
        '<b>Save as one ZIP file</b> keeps several files together. When you send more than 50 files, they go as one ZIP file.',
      ],
    },
    {
      heading: 'The three types',
      paragraphs: [
        'A <b>Camera Report</b> has a row for each clip, in one file a roll or one file a day. A value is bold where it changes, and circled takes are ringed.',
        'A <b>Camera List</b> gives each body with its rolls and clip ranges. A <b>Lens List</b> gives each lens with the takes shot on it.',
        '<b>For post</b> adds the takes as a CSV in the ZoeLog or VES column layout.',
      ],
    },
    {
      heading: 'Before you send',
      paragraphs: [
        'An amber bar tells you about takes with no lens, repeated takes, gaps or repeats in clip numbers, and characters that won’t print. Tap <b>Review</b> to go to each one. It never stops you from sending.',
      ],
    },
  ],
});
