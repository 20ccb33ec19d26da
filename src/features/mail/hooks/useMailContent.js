import {mergeTemplate} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {selectCurrentMember, selectEventById, selectTeam} from '../../../sync';

/**
 * Returns `createContent(lead, personalSentence?)`, which gives the payload of `mail.send` without
 * its `mailId`. `selection` is the result of `useMailSelection`.
 */
export function useMailContent(eventId, {template, materialIds, hasSenderCard}) {
  const team = useSelector(selectTeam);
  const sender = useSelector(selectCurrentMember);
  const eventName = useSelector(state => selectEventById(state, eventId)?.name);

  return function createContent(lead, personalSentence = '') {
    const merged = mergeTemplate(template, {contact: lead, sender, eventName, personalSentence});
    return {
      ...merged,
      templateId: template.id,
      templateName: template.name,
      materialIds,
      subject: merged.subject || team.name,
      toEmail: lead.email,
      language: template.language,
      personalSentence,
      hasSenderCard,
    };
  };
}
