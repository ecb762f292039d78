import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import type {LicenceEntry} from './LicenceList';
import licenceList from './licences.json';
import {messages} from './messages';

const SECTIONS = [
  {title: messages.fonts, entries: licenceList.fonts},
  {title: messages.libraries, entries: licenceList.packages},
];

export const Licences: FC = () => {
  const {formatMessage} = useIntl();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  const closeSheet = (): void => setOpenEntry(null);

  return (
    <Screen>
      <AppText color="textSecondary">
        {formatMessage(messages.introduction)}
      </AppText>
      {SECTIONS.map(({title, entries}) => (
        <Section key={title.id} title={formatMessage(title)}>
          <ListCard>
            {entries.map(entry => (
              <ListRow
                key={entry.name}
                title={entry.name}
                subtitle={entry.licence}
                onPress={() => setOpenEntry(entry)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {openEntry && (
        <Sheet
          title={openEntry.name}
          action={{label: formatMessage(messages.done), onPress: closeSheet}}
          onClose={closeSheet}>
          <AppText variant="caption" color="textSecondary">
            {licenceList.texts[openEntry.textIndex]}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
};
