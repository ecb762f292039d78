import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../components/forms/FieldRow';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {TextField} from '../../components/forms/TextField';
import type {Segment} from '../../components/SegmentedControl';
import {DISTANCE_UNITS, PAPER_SIZES} from '../../domain/rows';
import type {DistanceUnit, PaperSize} from '../../domain/rows';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectProject, selectProjectRole} from '../../store/rowSelectors';
import {EditorScreen} from '../project-parts/EditorScreen';
import {MissingProject} from '../project-parts/MissingProject';
import {useEditor} from '../project-parts/useEditor';
import {GuideLink} from '../shell/GuideLink';
import {useTopBar} from '../shell/useTopBar';
import {LogoField} from './LogoField';
import {messages} from './messages';
import {SlatingFields} from './SlatingFields';
import {useProjectForm} from './useProjectForm';

const SLATING_PAGE_IDS = {US: 'usSlating', UK: 'ukSlating'} as const;

export const ProjectEditor: FC<RouteParams['ProjectEditor']> = ({
  projectId,
}) => {
  const {formatMessage} = useIntl();
  const editor = useEditor(projectId);
  const isNew = projectId === null;
  const project = useAppSelector(state =>
    isNew ? undefined : selectProject(state, projectId),
  );
  const isReadOnly = useAppSelector(
    state => !isNew && selectProjectRole(state, projectId) !== 'owner',
  );
  const formik = useProjectForm(project, editor);
  const existingTitle = isReadOnly
    ? messages.readOnlyTitle
    : messages.editTitle;
  useTopBar({title: formatMessage(isNew ? messages.newTitle : existingTitle)});

  const toSegment = (value: DistanceUnit | PaperSize): Segment<string> => ({
    value,
    label: formatMessage(messages[value]),
  });

  if (!isNew && !project) {
    return <MissingProject />;
  }
  const {episodic, slatingStyle} = formik.values;
  const slatingPageId = episodic ? 'episodic' : SLATING_PAGE_IDS[slatingStyle];
  const guidePageId = isNew ? 'firstProject' : slatingPageId;

  return (
    <EditorScreen
      editor={editor}
      formik={formik}
      errorMessages={messages}
      isReadOnly={isReadOnly}
      readOnlyMessage={messages.ownerOnly}
      saveMessage={isNew ? messages.create : undefined}>
      <TextField
        name="name"
        label={formatMessage(messages.name)}
        autoCapitalize="words"
        readOnly={isReadOnly}
      />
      <TextField
        name="company"
        label={formatMessage(messages.company)}
        placeholder={isReadOnly ? undefined : formatMessage(messages.optional)}
        autoCapitalize="words"
        readOnly={isReadOnly}
      />
      <LogoField
        projectId={editor.rowId}
        projectName={formik.values.name}
        savedLogoKey={project?.logoKey ?? null}
        isReadOnly={isReadOnly}
      />
      <SlatingFields projectId={editor.rowId} isReadOnly={isReadOnly} />
      <FieldRow>
        <SegmentedField
          name="distanceUnit"
          label={formatMessage(messages.distanceUnit)}
          segments={DISTANCE_UNITS.map(toSegment)}
          isDisabled={isReadOnly}
        />
        <SegmentedField
          name="paperSize"
          label={formatMessage(messages.paperSize)}
          segments={PAPER_SIZES.map(toSegment)}
          isDisabled={isReadOnly}
        />
      </FieldRow>
      {!isReadOnly && (
        <GuideLink
          pageId={guidePageId}
          label={formatMessage(messages[`${guidePageId}Guide`])}
        />
      )}
    </EditorScreen>
  );
};
