import ImageGlyph from 'lucide-react-native/icons/image';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {getProjectTile} from '../../domain/projectTile';
import {radii} from '../../helpers/metrics';
import {messages} from './messages';

const TILE_SIZE = 52;
/** A logo is flattened onto white, so its margins are white too. */
const LOGO_BACKGROUND = '#FFFFFF';

interface ProjectLogoProps {
  projectId: string;
  name: string;
  uri: string | null;
}

/** The logo, or the project's initials on its colour. */
export const ProjectLogo: FC<ProjectLogoProps> = ({projectId, name, uri}) => {
  const {formatMessage} = useIntl();
  if (uri !== null) {
    return (
      <View style={[styles.tile, styles.logoTile]}>
        <Image
          source={{uri}}
          alt={formatMessage(messages.logo)}
          aria-label={formatMessage(messages.logo)}
          resizeMode="contain"
          style={styles.logo}
        />
      </View>
    );
  }
  const {initials, color} = getProjectTile({id: projectId, name});
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: color}]}>
      {initials.trim() === '' ? (
        <Icon glyph={ImageGlyph} />
      ) : (
        <AppText
          variant="figure"
          allowFontScaling={false}
          style={styles.initials}>
          {initials}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  logoTile: {backgroundColor: LOGO_BACKGROUND},
  logo: {width: TILE_SIZE, height: TILE_SIZE},
  initials: {fontSize: 18, letterSpacing: 0},
});
