import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LayoutRectangle} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../../helpers/colors';
import type {PdfViewProps} from '../../services/PdfViewer';
import {toFileUri} from './toFileUri';

const FIT_WIDTH = 0;

export const PdfView: FC<PdfViewProps> = ({file, onError}) => {
  // react-native-pdf draws nothing without explicit dimensions.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="pdfFrame"
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.frame}>
      {layout && (
        <Pdf
          source={{uri: toFileUri(file)}}
          fitPolicy={FIT_WIDTH}
          maxScale={5}
          trustAllCerts={false}
          onError={onError}
          style={[styles.pdf, {width: layout.width, height: layout.height}]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  pdf: {position: 'absolute', backgroundColor: colors.background},
});
