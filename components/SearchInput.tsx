import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextBox} from './forms/TextBox';
import {IconButton} from './IconButton';
import {messages} from './messages';

interface SearchInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** For an input on a card or sheet. */
  isSunken?: boolean;
  query: string;
  onQueryChange: (query: string) => void;
}

export const SearchInput: FC<SearchInputProps> = ({
  placeholder,
  isSunken,
  query,
  onQueryChange,
}) => {
  const {formatMessage} = useIntl();
  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={Search}
      isSunken={isSunken}
      value={query}
      onChangeText={onQueryChange}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            accessibilityLabel={formatMessage(messages.clearSearch)}
            onPress={() => onQueryChange('')}
          />
        )
      }
    />
  );
};
