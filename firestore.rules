rules_version = '2';

// A client writes only documents that it owns. Everything else, including roles, points and any
// collection that is not named here, is written by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getDataAfter(collection, id) {
      return getAfter(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isMissingAfter(collection, id) {
      return !existsAfter(/databases/$(database)/documents/$(collection)/$(id));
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

    // For an id of the form `{uid}_{otherId}`. It needs no document, so a delete can be repeated.
    function isIdOwner(id) {
      return isOwner(id.split('_')[0]);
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

    // The rink lookup makes a query name each of its rinks, and Firestore's limit on lookups bounds
    // their number. So no one query lists everywhere that a person has skated.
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

    // A limit in bytes keeps a string within the same limit of a schema, which counts UTF-16 units.
    function isText(value, maxByteCount) {
      return value is string && value.size() > 0 && value.toUtf8().size() <= maxByteCount;
    }

    function isTownName(data) {
      return isText(data.city, 80) && data.region.matches('[A-Z]{2}');
    }

    function isCoordinate(value, maxDegrees) {
      return value is number && value >= -maxDegrees && value <= maxDegrees;
    }

    function isOnlyMarkingRead() {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
        && request.resource.data.isRead == true;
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

      allow read: if isOwner(resource.data.userId);
      allow delete: if isIdOwner(favoriteId);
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
          && data.blockedUserId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
          && data.blockedUserId != data.userId
          // A cached screen can still show a deleted account, whose name must not be stored again.
          && getData('users', data.blockedUserId).status != 'deleting'
          && isText(data.blockedUserName, 240)
          && data.createdAt == request.time;
      }

      allow read: if isOwner(resource.data.userId);
      allow delete: if isIdOwner(blockId);
      allow create, update: if isValidBlock(request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && isOnlyMarkingRead();
    }

    // Rinks

    match /rinks/{rinkId} {
      // The app lists rinks from directoryShards. A query could find those that one person added.
      allow get: if resource.data.status == 'active'
        || (resource.data.status == 'pending' && isOwner(resource.data.createdBy));
      allow read: if isModerator();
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
      function isDayPartList(values) {
        return isSubset(values, ['morning', 'afternoon', 'evening']);
      }

      function isValidAvailability(week) {
        return hasExactKeys(week, ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'])
          && isDayPartList(week.mon) && isDayPartList(week.tue) && isDayPartList(week.wed)
          && isDayPartList(week.thu) && isDayPartList(week.fri) && isDayPartList(week.sat)
          && isDayPartList(week.sun)
          && !week.values().hasOnly([[]]);
      }

      // The grid of domain/src/free-agency/grid.ts: 20 cells per degree, about 5 km each.
      function getCellIndex(degrees) {
        return int(math.round(degrees * 20.0));
      }

      function isCellCenter(data) {
        return isCoordinate(data.lat, 90)
          && isCoordinate(data.lng, 180)
          && data.lat == getCellIndex(data.lat) / 20.0
          && data.lng == getCellIndex(data.lng) / 20.0
          && data.cellId == string(getCellIndex(data.lat)) + '_' + string(getCellIndex(data.lng));
      }

      function isValidListing(data) {
        return hasExactKeys(data, [
            'id', 'userId', 'displayName', 'positions', 'skill', 'availability', 'town', 'lat',
            'lng', 'cellId', 'radiusKm', 'contactKinds', 'isAdult', 'active', 'status', 'updatedAt'
          ])
          && data.id == uid
          && data.userId == uid
          && data.displayName == getData('users', uid).displayName
          && isSubset(data.positions, ['forward', 'defense', 'goalie', 'skater'])
          && data.positions.size() > 0
          && data.skill in ['beginner', 'intermediate', 'advanced', 'elite']
          && isValidAvailability(data.availability)
          && hasExactKeys(data.town, ['city', 'region'])
          && isTownName(data.town)
          && isCellCenter(data)
          && data.radiusKm is int && data.radiusKm >= 1 && data.radiusKm <= 100
          && data.contactKinds == getDataAfter('freeAgentContacts', uid).kinds
          && data.isAdult == true
          && data.active is bool
          && data.status == 'visible'
          && data.updatedAt == request.time;
      }

      allow read: if isOwner(uid)
        || (resource.data.active == true && resource.data.status == 'visible' && isActiveUser())
        || isModerator();
      allow create: if isOwner(uid) && isValidListing(request.resource.data);
      allow update: if isOwner(uid)
        && resource.data.status == 'visible'
        && isValidListing(request.resource.data);
      // Deleting a hidden listing would let its owner create a visible one.
      allow delete: if isOwner(uid)
        && resource.data.status == 'visible'
        && isMissingAfter('freeAgentContacts', uid);
    }

    // Written and deleted only in one batch with the listing, so the listing's rules apply too.
    match /freeAgentContacts/{uid} {
      function isValidContactMethods(data) {
        return hasExactKeys(data, ['kinds', 'phone', 'email'])
          && isSubset(data.kinds, ['call', 'text', 'email', 'note'])
          && data.kinds.size() > 0
          && (data.kinds.hasAny(['call', 'text'])
            ? data.phone.matches('[+][1-9][0-9]{6,14}')
            : data.phone == null)
          && ('email' in data.kinds
            ? isText(data.email, 254) && data.email.matches("[a-z0-9_'+.-]+@[a-z0-9.-]+")
            : data.email == null);
      }

      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && isValidContactMethods(request.resource.data)
        && getDataAfter('freeAgents', uid).updatedAt == request.time;
      allow delete: if isOwner(uid) && isMissingAfter('freeAgents', uid);
    }

    match /benchOpenings/{openingId} {
      allow get: if resource.data.isHidden == false && isActiveUser();
      // A query for closed openings would show where and when a poster plays every week.
      allow list: if resource.data.isHidden == false
        && resource.data.status == 'open'
        && isActiveUser();
      allow read: if isOwner(resource.data.userId) || isModerator();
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

    match /conversations/{conversationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId) && isOnlyMarkingRead();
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

    match /hiddenContent/{contentKey} {
      allow read: if isModerator();
    }

    match /auditLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
