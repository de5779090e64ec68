import { MAX_PHOTO_BYTES, type Account } from '@learning/core/contract/people';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FeedCard } from '../../components/calendar/FeedCard';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PersonHeading } from '../../components/people/PersonHeading';
import { ProfileForm } from '../../components/people/ProfileForm';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { pickPhoto } from '../../device/pickFile';
import { useUser } from '../../hooks/useSession';
import {
  useAccountQuery,
  useRemovePhotoMutation,
  useSetPhotoMutation,
} from '../../services/PeopleService';
import { countOf } from '../../services/wording';

function PhotoCard({ account }: { account: Account }): ReactElement {
  const [setPhoto] = useSetPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const choose = async (): Promise<void> => {
    const file = await pickPhoto({ maxBytes: MAX_PHOTO_BYTES });
    if (file) {
      await setPhoto({ file }).unwrap();
      showToast('Photo saved');
    }
  };
  return (
    <Card className="gap-4">
      <PersonHeading account={account} />
      <ButtonRow>
        <Button
          variant="soft"
          icon="camera"
          label={account.avatarUrl ? 'Change photo' : 'Add a photo'}
          onPress={choose}
        />
        {!!account.avatarUrl && (
          <Button variant="secondary" label="Remove photo" onPress={() => removePhoto().unwrap()} />
        )}
      </ButtonRow>
    </Card>
  );
}

function JobCard({
  account: { department, jobRole, manager },
}: {
  account: Account;
}): ReactElement {
  return (
    <Card title="Your job" subtitle="Ask the training team to change any of this.">
      <Row icon="office-building" title={department} subtitle="Department" />
      <Row icon="briefcase" title={jobRole} subtitle="Job role" />
      {manager?.active ? (
        <Row icon="account-tie" title={manager.name} subtitle="Manager" />
      ) : (
        <Row
          icon="account-question"
          tone="pending"
          title="No manager yet"
          subtitle="The training team reviews your nominations until they set one."
        />
      )}
    </Card>
  );
}

function PrivacyCard({ account }: { account: Account }): ReactElement {
  return (
    <Card title="What is collected">
      <Row
        icon="card-account-details"
        title="Personal details"
        subtitle="Your name, work email, department, job role and manager."
      />
      <Row
        icon="school"
        title="Learning history"
        subtitle="Nominations, progress, time spent, answers, attendance and points. You, the managers above you and admins can see it. Colleagues see your points on the leaderboard."
      />
      <Row
        icon="image"
        title="Photos, video and posts"
        subtitle="What you upload or write. Camera and microphone are shared in a video room, and not recorded."
      />
      <Row
        icon="cellphone"
        title="Device IDs"
        subtitle={`An ID and a notification token for each device you are signed in on (${countOf(account.deviceCount, 'device')} now).`}
      />
      <Notice icon="lock">
        Your data is encrypted in transit. Your account and history are company records, and can't
        be deleted.
      </Notice>
    </Card>
  );
}

export default function ProfileScreen(): ReactElement {
  const query = useAccountQuery({ params: { id: useUser().id } });
  return (
    <Screen title="Profile" onRefresh={query.refetch}>
      <QueryView query={query}>
        {account => (
          <>
            <PhotoCard account={account} />
            <JobCard account={account} />
            <ProfileForm account={account} />
            <FeedCard />
            <PrivacyCard account={account} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
