import { type QueryConstraint, where } from 'firebase/firestore';

/** Narrows a list to one user or one rink. */
export interface Scope {
  kind: 'user' | 'rink';
  id: string;
}

export function buildScopeConstraints(
  scope: Scope | undefined,
  fieldPaths: Record<Scope['kind'], string>,
): QueryConstraint[] {
  return scope ? [where(fieldPaths[scope.kind], '==', scope.id)] : [];
}
