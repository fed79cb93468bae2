import type { Occurrence } from '@fresh-sheet/domain/schedules/expandSessions';
import {
  deleteSessionContract,
  restoreSessionContract,
} from '@fresh-sheet/domain/schedules/scheduleContracts';
import type { Session } from '@fresh-sheet/domain/schedules/session';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@/components/ui/MenuButton';
import { useCallableAction } from '@/hooks/core/useCallableAction';

interface OccurrenceActions {
  /** Returns the actions on one date of a weekly series. */
  listDateActions(occurrence: Occurrence): MenuAction[];
  /** Returns the actions on a whole series, or on a session that has only one date. */
  listSessionActions(occurrence: Occurrence): MenuAction[];
}

export function useOccurrenceActions(rinkId: string): OccurrenceActions {
  const { navigate } = useNavigation();
  const restoration = useCallableAction(restoreSessionContract);
  const deletion = useCallableAction(deleteSessionContract);

  function deleteSession(session: Session): void {
    deletion.sendRequest({ rinkId, sessionId: session.id }, 'Session deleted', {
      title: `Delete ${session.title}?`,
      message: `${session.repeatWeekly ? 'Every date' : 'It'} comes off the schedule. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  function buildRestoreAction(noun: string, session: Session, date: LocalDate | null): MenuAction {
    return {
      label: `Restore ${noun}`,
      icon: 'arrow-undo-outline',
      onPress: () =>
        restoration.sendRequest({ rinkId, sessionId: session.id, date }, 'Back on the schedule'),
    };
  }

  function buildCancelAction(noun: string, session: Session, date: LocalDate | null): MenuAction {
    return {
      label: `Cancel ${noun}`,
      icon: 'close-circle-outline',
      onPress: () => navigate('CancelSession', { rinkId, session, date }),
    };
  }

  function listDateActions({ session, date, isCancelled }: Occurrence): MenuAction[] {
    if (!session.repeatWeekly || session.cancelled) return [];
    if (isCancelled) return [buildRestoreAction('this date', session, date)];

    return [
      {
        label: 'Change the time',
        icon: 'time-outline',
        onPress: () => navigate('RescheduleSession', { rinkId, session, date }),
      },
      buildCancelAction('this date', session, date),
    ];
  }

  function listSessionActions(occurrence: Occurrence): MenuAction[] {
    const { session, date } = occurrence;
    const noun = session.repeatWeekly ? 'series' : 'session';
    const isCancelled = session.repeatWeekly ? session.cancelled : occurrence.isCancelled;

    return [
      {
        label: `Edit ${noun}`,
        icon: 'create-outline',
        onPress: () =>
          navigate('SessionForm', { rinkId, sessionId: session.id, initialDetails: session }),
      },
      {
        label: `Duplicate ${noun}`,
        icon: 'copy-outline',
        onPress: () => navigate('SessionForm', { rinkId, initialDetails: { ...session, date } }),
      },
      isCancelled
        ? buildRestoreAction(noun, session, null)
        : buildCancelAction(noun, session, null),
      {
        label: `Delete ${noun}`,
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteSession(session),
      },
    ];
  }

  return { listDateActions, listSessionActions };
}
