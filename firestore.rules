rules_version = '2';

// A client writes only documents that it owns. Everything else, including roles, points and any
// collection that is not named here, is written by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function hasUid(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives a suspension or deletion, so the user document decides.
    function isActiveUser() {
      return request.auth != null && getData('users', request.auth.uid).status == 'active';
    }

    function isOwner(uid) {
      return hasUid(uid) && isActiveUser();
    }

    function isManager(rinkId) {
      return isActiveUser() && getData('managers', rinkId).userId == request.auth.uid;
    }

    function isModerator() {
      return isActiveUser()
        && exists(/databases/$(database)/documents/moderators/$(request.auth.uid));
    }

    function isActiveRink(rinkId) {
      return getData('rinks', rinkId).status == 'active';
    }

    // The rink lookup makes a query name its rink, so nobody can list where a person has skated.
    function canReadContribution(data) {
      return (data.status == 'visible' && isActiveRink(data.rinkId))
        || isOwner(data.userId)
        || isModerator();
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isSubset(values, allowedValues) {
      return values is list
        && values.hasOnly(allowedValues)
        && values.size() == values.toSet().size();
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isTownName(data) {
      return isText(data.city, 80) && data.region.matches('[A-Z]{2}');
    }

    function isCoordinate(value, maxDegrees) {
      return value is number && value >= -maxDegrees && value <= maxDegrees;
    }

    // Accounts

    match /users/{uid} {
      function hasValidHome(data) {
        return (data.homeTown == null && data.homeLat == null && data.homeLng == null)
          || (hasExactKeys(data.homeTown, ['city', 'region'])
            && isTownName(data.homeTown)
            && isCoordinate(data.homeLat, 90)
            && isCoordinate(data.homeLng, 180));
      }

      // A suspended user may read this one document, which tells them so.
      allow read: if hasUid(uid) || isModerator();
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['homeTown', 'homeLat', 'homeLng', 'disabledNotificationKinds'])
        && hasValidHome(request.resource.data)
        && isSubset(request.resource.data.disabledNotificationKinds, [
          'ice_report', 'schedule_change', 'event_reminder', 'opening_match', 'opening_offer',
          'game_update', 'direct_message', 'listing_expiry', 'review_reply', 'request_decision',
          'manager_review', 'manager_favorite'
        ]);
    }

    match /badges/{badgeId} {
      allow read: if isActiveUser();
    }

    match /referrals/{referralId} {
      allow read: if isOwner(resource.data.referrerId);
    }

    match /favorites/{favoriteId} {
      function isValidFavorite(data) {
        return hasExactKeys(data, ['userId', 'rinkId', 'notify', 'sessionTypes', 'createdAt'])
          && isOwner(data.userId)
          && favoriteId == data.userId + '_' + data.rinkId
          && data.notify is bool
          && isSubset(data.sessionTypes, [
            'drop_in_hockey', 'stick_and_puck', 'open_skate', 'league', 'lessons', 'other'
          ]);
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create: if isValidFavorite(request.resource.data)
        && request.resource.data.createdAt == request.time
        && isActiveRink(request.resource.data.rinkId);
      allow update: if isOwner(resource.data.userId)
        && isValidFavorite(request.resource.data)
        && request.resource.data.createdAt in [resource.data.createdAt, request.time];
    }

    match /userBlocks/{blockId} {
      function isValidBlock(data) {
        return hasExactKeys(data, ['userId', 'blockedUserId', 'blockedUserName', 'createdAt'])
          && isOwner(data.userId)
          && blockId == data.userId + '_' + data.blockedUserId
          && data.blockedUserId != data.userId
          && isText(data.blockedUserName, 120)
          && data.createdAt == request.time;
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create: if isValidBlock(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    // Rinks

    match /rinks/{rinkId} {
      allow read: if resource.data.status == 'active'
        || (resource.data.status == 'pending' && isOwner(resource.data.createdBy))
        || isModerator();
    }

    match /directoryShards/{shardId} {
      allow read: if true;
    }

    match /conditionCells/{cellId} {
      allow read: if true;
    }

    match /rinkSummaries/{rinkId} {
      allow get: if isActiveRink(rinkId);
    }

    match /schedules/{rinkId} {
      allow get: if isActiveRink(rinkId);
    }

    match /reports/{reportId} {
      allow read: if canReadContribution(resource.data);
    }

    match /reviews/{reviewId} {
      allow read: if canReadContribution(resource.data);
    }

    // Free Agency

    match /freeAgents/{uid} {
      allow read: if isOwner(uid)
        || (resource.data.active == true && resource.data.status == 'visible' && isActiveUser())
        || isModerator();
    }

    match /freeAgentContacts/{uid} {
      allow get: if isOwner(uid);
    }

    match /benchOpenings/{openingId} {
      allow read: if (resource.data.isHidden == false && isActiveUser())
        || isOwner(resource.data.userId)
        || isModerator();
    }

    match /openingContacts/{contactId} {
      allow get: if isOwner(resource.data.userId);
    }

    match /openingOffers/{offerId} {
      allow read: if isOwner(resource.data.playerId) || isOwner(resource.data.posterId);
    }

    match /directMessages/{messageId} {
      allow read: if isActiveUser() && request.auth.uid in resource.data.participantIds;
    }

    // Managers and moderators

    match /claims/{claimId} {
      allow read: if isOwner(resource.data.userId) || isModerator();
    }

    match /rinkRequests/{rinkId} {
      allow read: if isOwner(resource.data.userId) || isModerator();
    }

    match /managers/{rinkId} {
      allow read: if isOwner(resource.data.userId) || isModerator();
    }

    match /sessions/{sessionId} {
      allow read: if isManager(resource.data.rinkId);
    }

    match /metrics/{metricId} {
      allow read: if isManager(resource.data.rinkId);
    }

    match /moderators/{uid} {
      allow get: if isOwner(uid);
    }

    match /contentFlags/{flagId} {
      allow read: if isModerator();
    }

    match /auditLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
