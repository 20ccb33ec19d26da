import {createSearchMatcher, foldSearchText, LIMITS} from '@fairjot/domain';
import {Fragment, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {
  ActionSheet,
  Banner,
  EmptyState,
  IconButton,
  LargeHeader,
  ListGroup,
  Screen,
  SearchBar,
  SectionHeader,
} from '../../../design-system';
import {CloudOff, Files, FileUp, IdCard, Link, Plus, SearchX} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectIsAdmin, selectIsOnline, selectMaterials, selectTeam} from '../../../sync';
import MaterialRow from '../components/MaterialRow';
import MaterialSheets from '../components/MaterialSheets';
import UploadCard from '../components/UploadCard';
import {useDocumentUploads} from '../hooks/useDocumentUploads';
import {useOpenMaterial} from '../hooks/useOpenMaterial';

// Fewer materials fit on one screen.
const MIN_SEARCHABLE_COUNT = 8;

export default function MaterialsScreen({navigation}) {
  const {t} = useTranslation('materials');
  const {formatFileSize} = useFormatters();
  const team = useSelector(selectTeam);
  const materials = useSelector(selectMaterials);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const {openMaterial} = useOpenMaterial();
  const {uploads, pickDocuments, retryUpload, discardUpload} = useDocumentUploads();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  const [selection, setSelection] = useState(null);
  const scrollRef = useRef(null);
  const uploadId = uploads.at(-1)?.id;
  const isSearchable = materials.length >= MIN_SEARCHABLE_COUNT || query !== '';
  const matchesQuery = createSearchMatcher(query);
  const matchingMaterials = materials.filter(({title}) => matchesQuery(foldSearchText(title)));

  // The upload's progress or refusal appears above the list.
  useEffect(() => {
    if (uploadId) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [uploadId]);

  // A new key gives each selection a fresh form.
  function selectMaterial(material, sheet) {
    setSelection({key: createUuid(), material, isNew: !materials.includes(material)});
    setOpenSheet(sheet);
  }

  const uploadAction = {label: t('addDocument'), icon: FileUp, onPress: () => pickDocuments()};
  const linkAction = {
    label: t('addLink'),
    icon: Link,
    onPress: () => selectMaterial({id: createUuid(), kind: 'link', title: '', url: ''}, 'form'),
  };

  function renderSection(kind) {
    const sectionMaterials = matchingMaterials.filter(material => material.kind === kind);
    return (
      sectionMaterials.length > 0 && (
        <Fragment key={kind}>
          <SectionHeader title={t(`sections.${kind}`)} detail={String(sectionMaterials.length)} />
          <ListGroup>
            {sectionMaterials.map(material => (
              <MaterialRow
                key={material.id}
                material={material}
                onOpen={() => openMaterial(material)}
                onOpenMenu={isAdmin ? () => selectMaterial(material, 'menu') : null}
              />
            ))}
          </ListGroup>
        </Fragment>
      )
    );
  }

  const actions = (
    <>
      <IconButton
        icon={IdCard}
        label={t('settings:myCard.title')}
        onPress={() => navigation.navigate(ROUTES.MY_CARD)}
      />
      {isAdmin && (
        <IconButton icon={Plus} label={t('addMaterial')} onPress={() => setOpenSheet('add')} />
      )}
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<LargeHeader title={t('tabs.materials')} subtitle={team.name} actions={actions} />}>
      {!isOnline && <Banner icon={CloudOff} message={t('offlineNotice')} />}
      {uploads.map(upload => (
        <UploadCard
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onPickAnother={() => pickDocuments(upload)}
          onDiscard={() => discardUpload(upload)}
        />
      ))}
      {isSearchable && (
        <SearchBar placeholder={t('search.placeholder')} value={query} onChangeText={setQuery} />
      )}
      {['document', 'link'].map(renderSection)}
      {materials.length > 0 && matchingMaterials.length === 0 && (
        <EmptyState icon={SearchX} title={t('search.noMatch')} message={t('search.noMatchHint')} />
      )}
      {materials.length === 0 && uploads.length === 0 && (
        <EmptyState
          icon={Files}
          title={t('empty.title')}
          message={t(isAdmin ? 'empty.admin' : 'empty.member')}
          action={isAdmin && uploadAction}
          secondaryAction={isAdmin && linkAction}
        />
      )}
      <ActionSheet
        title={t('addMaterial')}
        isOpen={openSheet === 'add'}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            ...uploadAction,
            description: t('addDocumentHint', {limit: formatFileSize(LIMITS.documentBytes)}),
          },
          {...linkAction, description: t('addLinkHint')},
        ]}
      />
      {selection && (
        <MaterialSheets
          key={selection.key}
          material={selection.material}
          isNew={selection.isNew}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
        />
      )}
    </Screen>
  );
}
