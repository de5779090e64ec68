import type { Survey } from '@learning/core/contract/surveys';
import type { ReactElement } from 'react';
import { SurveyList } from '../../components/community/SurveyList';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/screens';
import { countOf } from '../../services/wording';

const responsesPill = (survey: Survey): ReactElement => (
  <Pill label={countOf(survey.responseCount, 'response')} tone="brand" />
);

export default function AdminSurveysScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Surveys"
      scroll={false}
      action={
        <IconButton
          icon="plus"
          label="New survey"
          onPress={() => navigation.navigate('SurveyEditor')}
        />
      }
    >
      <SurveyList
        pillOf={responsesPill}
        onOpen={id => navigation.navigate('SurveyResults', { id })}
      />
    </Screen>
  );
}
