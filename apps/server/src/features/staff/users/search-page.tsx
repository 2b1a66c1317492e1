import { createTextSchema } from '@onhand/core/validation/text';
import { Search } from 'lucide';
import type { VNode } from 'preact';
import * as z from 'zod';
import { getPhotoUrl } from '../../candidates/candidate';
import { DEFAULT_PAGE_SIZE } from '../../../db/keyset-page';
import { definePage } from '../http/staff-route';
import { PATHS } from '../paths';
import { Avatar, EmptyState } from '../ui/elements';
import { TextField } from '../ui/forms';
import { ListCard, ListLink } from '../ui/list';
import { defineTexts, useTexts } from '../ui/page-context';
import { SectionPage } from '../ui/shell';
import { searchUsers } from './search-users';
import type { UserSummary } from './user-details';
import { USER_TEXTS } from './user-profile';

const TEXTS = defineTexts({
  en: {
    label: 'Email, name or id',
    search: 'Search',
    newest: 'Newest accounts',
    results: 'Results',
    truncated: `Only the first ${DEFAULT_PAGE_SIZE} are shown. Type more to narrow the search.`,
    noResult: {
      title: 'Nobody found',
      body: 'Type the start of an email, a first name or a company name.',
    },
  },
  fr: {
    label: 'E-mail, nom ou identifiant',
    search: 'Rechercher',
    newest: 'Derniers inscrits',
    results: 'Résultats',
    truncated: `Seuls les ${DEFAULT_PAGE_SIZE} premiers sont affichés. Précisez votre recherche.`,
    noResult: {
      title: 'Aucun résultat',
      body: 'Saisissez le début d’un e-mail, d’un prénom ou d’un nom d’établissement.',
    },
  },
});

function UserSearch({ query, users }: { query: string; users: UserSummary[] }): VNode {
  const texts = useTexts(TEXTS);
  const { roles } = useTexts(USER_TEXTS);
  return (
    <SectionPage section="users">
      <form class="search-form" role="search">
        <TextField name="query" label={texts.label} defaultValue={query} inputMode="search" />
        <button class="button">{texts.search}</button>
      </form>
      <h2>{query ? texts.results : texts.newest}</h2>
      <ListCard emptyState={<EmptyState icon={Search} {...texts.noResult} />}>
        {users.map((user) => (
          <ListLink
            href={`${PATHS.users}/${user.id}`}
            picture={<Avatar name={user.name} photoUrl={getPhotoUrl(user.photo_id, 'thumbnail')} />}
            title={user.name}
            subtitle={`${roles[user.role]} · ${user.email}`}
            time={user.created_at}
          />
        ))}
      </ListCard>
      {query && users.length === DEFAULT_PAGE_SIZE && <p class="small muted">{texts.truncated}</p>}
    </SectionPage>
  );
}

export const userSearchPage = definePage({
  path: PATHS.users,
  role: 'agent',
  inputSchema: z.object({ query: createTextSchema({ maxLength: 254 }).default('') }),
  render: async ({ db }, { query }) => (
    <UserSearch query={query} users={await searchUsers(db, query)} />
  ),
});
