import {Children, Fragment, isValidElement} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card} from './Card';
import {Divider} from './Divider';

interface ListCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows with a divider between each two. */
export const ListCard: FC<ListCardProps> = ({children, style}) => (
  <Card style={[styles.card, style]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 0}});
