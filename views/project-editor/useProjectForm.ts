import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {useState} from 'react';
import {getRegionalSettings, projectSchema} from '../../domain/projects';
import type {ProjectFields} from '../../domain/projects';
import type {Project} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {saveLogo} from '../../store/logoThunks';
import {saveProject} from '../../store/projectThunks';
import {openProject} from '../../store/sessionThunks';
import type {Editor} from '../project-parts/useEditor';
import {useAction} from '../shell/useAction';
import {useNavigation} from '../shell/useNavigation';
import type {LogoChange} from './LogoField';
import {messages} from './messages';

interface ProjectValues extends ProjectFields {
  company: string;
  logoChange: LogoChange | null;
}

const getInitialValues = (project: Project | undefined): ProjectValues => {
  const {slatingStyle, distanceUnit, paperSize} =
    project ??
    getRegionalSettings(new Intl.DateTimeFormat().resolvedOptions().locale);
  return {
    name: project?.name ?? '',
    company: project?.company ?? '',
    episodic: project?.episodic ?? false,
    slatingStyle,
    distanceUnit,
    paperSize,
    logoChange: null,
  };
};

/** The form of `project`, or of a new project, which opens when it is saved. */
export const useProjectForm = (
  project: Project | undefined,
  editor: Editor,
): FormikContextType<ProjectValues> => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useAction();
  const [initialValues] = useState(() => getInitialValues(project));
  const projectId = editor.rowId;

  const saveValues = async ({
    logoChange,
    ...values
  }: ProjectValues): Promise<void> => {
    await dispatch(saveProject(projectId, projectSchema.cast(values)));
    if (logoChange) {
      // A logo that cannot be stored does not cost the user their project.
      await runAction(
        () => dispatch(saveLogo(projectId, logoChange.jpegBase64)),
        {
          failureMessage: messages.logoNotSaved,
        },
      );
    }
  };

  const openHome = async (): Promise<void> => {
    await dispatch(openProject(projectId));
    await navigation.replace('ProjectHome', {projectId});
  };

  return useFormik({
    initialValues,
    validationSchema: projectSchema,
    onSubmit: values =>
      editor.finishEditing(
        () => saveValues(values),
        project ? navigation.close : openHome,
      ),
  });
};
