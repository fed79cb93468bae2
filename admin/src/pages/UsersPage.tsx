import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { IoSearch } from 'react-icons/io5';
import { useMatchingUserIds, useSuspendedUserIds } from '../api/users';
import { Page } from '../components/layout/Page';
import { Button } from '../components/ui/Button';
import { SearchInput } from '../components/ui/SearchInput';
import { Section } from '../components/ui/Section';
import { UserList } from '../components/users/UserList';
import { useSearchParam } from '../hooks/useSearchParam';

function MatchingUsers({ text }: { text: string }): ReactElement {
  const userIds = useMatchingUserIds(text);
  const message = 'Type the start of their name, or their whole e-mail address.';

  return (
    <Section title="Matches">
      <UserList userIds={userIds} emptyState={{ icon: IoSearch, title: 'Nobody found', message }} />
    </Section>
  );
}

function SuspendedUsers(): ReactElement {
  const userIds = useSuspendedUserIds();
  const message = 'Search above to find anyone.';

  return (
    <Section title="Suspended">
      <UserList
        userIds={userIds}
        emptyState={{ icon: IoSearch, title: 'Nobody is suspended', message }}
      />
    </Section>
  );
}

export function UsersPage(): ReactElement {
  const [text, setText] = useSearchParam('q');
  const { register, handleSubmit } = useForm({ values: { text } });

  return (
    <Page
      title="Users"
      subtitle="Find someone to see their posts, or to suspend or reinstate them."
    >
      <form
        className="search-form"
        onSubmit={handleSubmit((values) => setText(values.text.trim()))}
      >
        <SearchInput label="Name or e-mail" {...register('text')} />
        <Button label="Search" type="submit" variant="primary" />
      </form>
      {text ? <MatchingUsers text={text} /> : <SuspendedUsers />}
    </Page>
  );
}
