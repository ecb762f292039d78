import Clapperboard from 'lucide-react-native/icons/clapperboard';
import {createGuidePage} from '../guidePageModel';

export const logging = createGuidePage('logging', {
  icon: Clapperboard,
  title: 'Logging takes',
  summary: 'One tap a take, and what carries over to the next.',
  sections: [
    {
      heading: 'Next Take',
      paragraphs: [
        'The top of <b>Log</b> shows the take that is about to roll. <b>Next Take</b> saves it with the settings on screen and counts the take and clip up. Tapped it too soon? Tap <b>Undo</b>.',
        'Tap a tile to set the lens, filters, stop, focus and the rest. Choose a recent value or a preset, or type one. A value that differs from the last take is amber. Nothing is required: what you leave out prints blank.',
      ],
    },
    {
      heading: 'What carries over',
      paragraphs: [
        'Settings carry over from take to take. The note, the circle and the flags clear, except <b>MOS</b> and <b>VFX</b>, which last for the setup.',
        '<b>New Setup</b> and <b>New Scene</b> log nothing. They change the slate and clear focus, height and tilt, so that an old measurement never reaches VFX.',
      ],
    },
    {
      heading: 'Circles and notes',
      paragraphs: [
        'To circle a take, tap its number in the list under the tiles. This works on closed rolls too. The last take has a note button, for what you hear after the cut.',
      ],
    },
    {
      heading: 'Clips and reloads',
      paragraphs: [
        'The clip number counts up on each roll. If it no longer matches the camera, tap the take number at the top and correct it. For a clip with no take on it, turn on the false clip flag and tap <b>Log False Clip</b>: it uses a clip number and no take number.',
        'To reload, tap the roll at the top, then <b>Close A001, start A002</b>. A closed roll takes no more clips. You can reopen it under <b>Rolls</b>.',
      ],
    },
    {
      heading: 'A new day',
      paragraphs: [
        'Tap the day at the top to start the next one. Rollsheet also offers it once the date has passed and six hours have gone by without a take. It never switches by itself, so a night shoot keeps its day past midnight.',
      ],
    },
  ],
});
