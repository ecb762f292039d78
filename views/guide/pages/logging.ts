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
        'The top of <b>Log</b> shows the take that is about to roll. <b>Next Take</b> saves it with the settings on screen and counts the take and clip up. Tapped it too soon? Tap <b>Undo</b>, which stays above the buttons for ten seconds.',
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
        'To circle the take that you have just logged, tap its number beside <b>Undo</b>. Later, tap its number in the list under the tiles, on closed rolls too. The <b>Circle</b> chip is for the take at the top, which is not logged yet.',
        'The last take has a note button, for what you hear after the cut.',
      ],
    },
    {
      heading: 'Clips and reloads',
      paragraphs: [
        'The clip number counts up on each roll. If it no longer matches the camera, tap the take number at the top and correct it. For a clip with no take on it, turn on <b>False clip</b>, at the end of the row of flags, and tap <b>Log False Clip</b>. It uses a clip number and no take number, on that camera only.',
        'To reload, tap the roll at the top, then <b>Close A001, start A002</b>. <b>Undo</b> takes it back. A closed roll takes no more clips, until you reopen it under <b>Rolls</b>.',
      ],
    },
    {
      heading: 'A new day',
      paragraphs: [
        'Tap the day at the top to start the next one. Rollsheet also offers it once the date has passed and six hours have gone by without a take. It never switches by itself, so a night shoot keeps its day past midnight.',
        'Takes count from 1 each day. When you pick up a slate from another day, Log says how far it got, and one tap counts on from there. If you start at 1 again, both takes are flagged as repeats.',
      ],
    },
  ],
});
