import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {colors} from '../../helpers/colors';
import {radii, spacing} from '../../helpers/metrics';
import type {GuideSectionContent} from './guidePageModel';

const RICH_TEXT_TAGS = {
  b: (chunks: ReactNode[]) => <AppText variant="bodyStrong">{chunks}</AppText>,
};

interface GuideSectionProps {
  section: GuideSectionContent;
}

export const GuideSection: FC<GuideSectionProps> = ({
  section: {heading, steps, paragraphs},
}) => {
  const {formatMessage} = useIntl();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {formatMessage(heading)}
      </AppText>
      {steps?.map((step, index) => (
        <View key={step.id} style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText
              variant="captionStrong"
              color="accent"
              allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText color="textSecondary" style={styles.stepText}>
            {formatMessage(step, RICH_TEXT_TAGS)}
          </AppText>
        </View>
      ))}
      {paragraphs?.map(paragraph => (
        <AppText key={paragraph.id} color="textSecondary">
          {formatMessage(paragraph, RICH_TEXT_TAGS)}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: spacing.md},
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  stepText: {flex: 1},
});
