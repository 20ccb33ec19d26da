import {createSearchMatcher, foldSearchText} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, EmptyState, Header, ListGroup, Screen, SearchBar} from '../../../design-system';
import {SearchX, UserPlus} from '../../../design-system/icons';
import {selectIsAdmin, selectMemberId} from '../../../sync';
import FormerMembers from '../components/FormerMembers';
import InviteSheet from '../components/InviteSheet';
import MemberActionSheets from '../components/MemberActionSheets';
import MemberRow from '../components/MemberRow';
import {selectFormerMembers, selectMembersByName} from '../selectors';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

const compareAdminsFirst = (first, second) =>
  Number(second.role === 'admin') - Number(first.role === 'admin');

function filterMembers(members, query) {
  const matchesQuery = createSearchMatcher(query);
  return members.filter(({displayName, email}) =>
    matchesQuery(foldSearchText(`${displayName} ${email ?? ''}`)),
  );
}

export default function MembersScreen() {
  const {t} = useTranslation('team');
  const members = useSelector(selectMembersByName);
  const formerMembers = useSelector(selectFormerMembers);
  const currentMemberId = useSelector(selectMemberId);
  const isAdmin = useSelector(selectIsAdmin);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const visibleMembers = filterMembers(members, query).sort(compareAdminsFirst);
  const visibleFormerMembers = isAdmin ? filterMembers(formerMembers, query) : [];

  const renderMember = member => (
    <MemberRow
      key={member.id}
      member={member}
      isCurrentMember={member.id === currentMemberId}
      onSelect={isAdmin ? setSelectedId : undefined}
    />
  );

  return (
    <Screen
      header={<Header title={t('members.title')} />}
      footer={
        isAdmin && (
          <Button icon={UserPlus} label={t('invite.title')} onPress={() => setIsInviteOpen(true)} />
        )
      }>
      {(members.length >= MIN_SEARCHABLE_MEMBER_COUNT || query !== '') && (
        <SearchBar
          label={t('members.search')}
          placeholder={t('members.searchPlaceholder', {count: members.length})}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {visibleMembers.length > 0 && <ListGroup>{visibleMembers.map(renderMember)}</ListGroup>}
      <FormerMembers members={visibleFormerMembers} />
      {visibleMembers.length + visibleFormerMembers.length === 0 && (
        <EmptyState icon={SearchX} title={t('noResults')} message={t('members.noResults')} />
      )}
      {members.length === 1 && (
        <EmptyState
          icon={UserPlus}
          title={t('members.aloneTitle')}
          message={t('members.aloneMessage')}
        />
      )}
      <MemberActionSheets
        member={members.find(member => member.id === selectedId) ?? null}
        onClose={() => setSelectedId(null)}
      />
      <InviteSheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </Screen>
  );
}
