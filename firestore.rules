rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /users/{uid} {
      function hasValidProfile(user) {
        return isText(user.displayName, 0, 40) && user.language in ['fr', 'en'];
      }

      function isInitialUser(user) {
        return hasExactFields(user,
            ['authSubject', 'displayName', 'language', 'role', 'banned', 'createdAt'])
          && user.authSubject == uid
          && user.role == 'user'
          && user.banned == false
          && user.createdAt == request.time;
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid)
        && isOpenAccount()
        && isInitialUser(request.resource.data)
        && hasValidProfile(request.resource.data);
      allow update: if isUser(uid)
        && changesOnly(['displayName', 'language'])
        && hasValidProfile(request.resource.data);
    }

    // Only the server writes places, and lists come from the search functions.
    match /places/{placeId} {
      allow get: if resource == null || resource.data.status == 'published';
    }

    function ownsStoredDocument() {
      return isUser(resource.data.userId);
    }

    // Lets a signed-in client learn that a document is gone: an update then fails as `not-found`.
    function isMissingDocument() {
      return request.auth != null && resource == null;
    }

    // One lookup however many documents of the batch name this trip, which may be in the batch too.
    function ownsTrip(tripId) {
      return isUser(getAfter(/databases/$(database)/documents/trips/$(tripId)).data.userId);
    }

    function isPosition(lat, lon) {
      return lat is number && lat >= -90 && lat <= 90 && lon is number && lon >= -180 && lon <= 180;
    }

    function listPlaceCategories() {
      return ['beach', 'waterfall', 'castle', 'museum', 'trail', 'village', 'cave', 'lake',
        'viewpoint', 'market', 'monument', 'natural_site', 'other'];
    }

    match /trips/{tripId} {
      function parseDate(date) {
        let parts = date.split('-');
        return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
      }

      function hasValidDates(trip) {
        return trip.startDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && trip.endDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && trip.startDate <= trip.endDate
          && parseDate(trip.endDate) - parseDate(trip.startDate) < duration.value(30, 'd');
      }

      function isValidTrip(trip) {
        return hasExactFields(trip, ['userId', 'name', 'destName', 'destLat', 'destLon',
            'startDate', 'endDate', 'radiusKm', 'categories', 'preferLittleKnown', 'reminderAt',
            'createdAt', 'updatedAt'])
          && isUser(trip.userId)
          && isText(trip.name, 1, 80)
          && isText(trip.destName, 1, 200)
          && isPosition(trip.destLat, trip.destLon)
          && hasValidDates(trip)
          && trip.radiusKm in [5, 10, 25, 50]
          && trip.categories.hasOnly(listPlaceCategories())
          && trip.categories.size() <= listPlaceCategories().size()
          && trip.preferLittleKnown is bool
          && (trip.reminderAt == null || trip.reminderAt is timestamp)
          && trip.updatedAt == request.time;
      }

      allow get, update, delete: if isMissingDocument();
      allow read, delete: if ownsStoredDocument();
      allow create: if isValidTrip(request.resource.data)
        && isOpenAccount()
        && request.resource.data.createdAt == request.time
        && !exists(/databases/$(database)/documents/users/$(request.auth.uid)/deletedTrips/$(tripId));
      allow update: if ownsStoredDocument()
        && isValidTrip(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /users/{uid}/deletedTrips/{tripId} {
      allow create, update: if isUser(uid)
        && isOpenAccount()
        && request.resource.data == { 'deletedAt': request.time };
    }

    match /tripStops/{stopId} {
      function isValidStopPlace(place) {
        let names = place.get('names', {});
        return place.keys().hasOnly(['name', 'names', 'category', 'lat', 'lon', 'popularity',
            'durationMin', 'thumbnailId'])
          && isText(place.name, 1, 1000)
          && names.keys().hasOnly(['fr', 'en'])
          && isText(names.get('fr', ''), 0, 1000)
          && isText(names.get('en', ''), 0, 1000)
          && place.category in listPlaceCategories()
          && isPosition(place.lat, place.lon)
          && place.get('popularity', 1) is number
          && place.get('durationMin', 0) is number
          && isText(place.get('thumbnailId', ''), 0, 200);
      }

      function isValidStop(stop) {
        return hasExactFields(stop, ['userId', 'tripId', 'placeId', 'dayIndex', 'order', 'place'])
          && isUser(stop.userId)
          && stopId == stop.tripId + '_' + stop.placeId
          && stop.dayIndex is int && stop.dayIndex >= 0 && stop.dayIndex < 30
          && stop.order is int && stop.order >= 0
          && isValidStopPlace(stop.place)
          && ownsTrip(stop.tripId);
      }

      allow update, delete: if isMissingDocument();
      allow read, delete: if ownsStoredDocument();
      allow create: if isValidStop(request.resource.data);
      allow update: if ownsStoredDocument() && isValidStop(request.resource.data);
    }

    match /checklistItems/{documentId} {
      function hasValidSubject(item) {
        return 'tripId' in item
          ? !('placeId' in item) && item.checklistId == 'trip_' + item.tripId && ownsTrip(item.tripId)
          : item.checklistId == 'place_' + item.placeId;
      }

      function isValidItem(item) {
        return item.keys().hasOnly(['userId', 'checklistId', 'tripId', 'placeId', 'itemId', 'label',
            'source', 'checked', 'isDeleted', 'addedAt'])
          && isUser(item.userId)
          && documentId == item.userId + '_' + item.checklistId + '_' + item.itemId
          && isText(item.label, 1, 80)
          && item.source in ['weather', 'place_type', 'custom']
          && item.get('checked', false) is bool
          && item.get('isDeleted', false) is bool
          && item.get('addedAt', 0) is number
          && hasValidSubject(item);
      }

      allow read, delete: if ownsStoredDocument();
      allow create: if isOpenAccount() && isValidItem(request.resource.data);
      allow update: if ownsStoredDocument() && isValidItem(request.resource.data);
    }

    match /trails/{placeId} {
      allow get: if true;
    }

    // Community. The limits repeat those of functions/domain/community/.

    function getDocument(collectionName, id) {
      return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
    }

    function hasDocument(collectionName, id) {
      return exists(/databases/$(database)/documents/$(collectionName)/$(id));
    }

    // An ID token stays valid for an hour after its account is deleted.
    function isOpenAccount() {
      return request.auth != null
        && !hasDocument('accountDeletions', hashing.sha256(request.auth.uid).toHexString().lower());
    }

    // Bans and roles are read from the user document, so a change does not wait for a new token.
    function isContributor() {
      return isOpenAccount()
        && !(hasDocument('users', request.auth.uid)
          && getDocument('users', request.auth.uid).get('banned', false));
    }

    function isAuthor() {
      return isContributor() && hasDocument('rulesAcceptances', request.auth.uid);
    }

    function isVoter() {
      return isAuthor() && request.auth.token.get('email_verified', false);
    }

    function isModerator() {
      return request.auth != null
        && request.auth.token.get('role', 'user') == 'moderator'
        && getDocument('users', request.auth.uid).role == 'moderator'
        && isContributor();
    }

    function isUnderDailyLimit(kind, limit) {
      return !hasDocument('dailyUsage', request.auth.uid)
        || getDocument('dailyUsage', request.auth.uid).dayIndex != request.time.toMillis() / 86400000
        || getDocument('dailyUsage', request.auth.uid).get(kind, []).size() < limit;
    }

    function isDocumentId(id) {
      return id is string && id.matches('[A-Za-z0-9_-]{1,200}');
    }

    function isNewOwnDocument(fields) {
      return hasExactFields(request.resource.data, fields.concat(['userId', 'createdAt']))
        && isUser(request.resource.data.userId)
        && request.resource.data.createdAt == request.time;
    }

    // An edit takes a higher revision. A queued edit that is sent twice changes nothing.
    function isEditOfPendingItem(fields) {
      return ownsStoredDocument()
        && isContributor()
        && resource.data.status == 'pending'
        && changesOnly(fields.concat(['revision']))
        && request.resource.data.revision is int
        && request.resource.data.revision < 1000000
        && (request.resource.data.revision > resource.data.revision || changesOnly([]));
    }

    // An id that starts with another user's uid would reveal whether that user has acted.
    function isMissingOwnDocument(id) {
      return isMissingDocument() && id[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
    }

    // Not a field of the user document, which may not exist yet when a queued acceptance arrives.
    match /rulesAcceptances/{uid} {
      allow get: if isUser(uid);
      allow create, update: if isUser(uid) && isOpenAccount() && isNewOwnDocument([]);
    }

    match /photos/{photoId} {
      allow get: if resource == null;
      allow read: if resource.data.status == 'published';
      allow read: if request.auth != null
        && resource.data.status == 'pending'
        && resource.data.source == 'community';
      allow read: if ownsStoredDocument() || isModerator();
      allow delete: if isMissingDocument() || ownsStoredDocument();
    }

    match /reviews/{reviewId} {
      function hasValidOpinion(review) {
        return review.rating is int && review.rating >= 1 && review.rating <= 5
          && isText(review.text, 0, 1000);
      }

      function isInitialReview(review) {
        return isNewOwnDocument(['placeId', 'authorName', 'rating', 'text', 'status', 'revision',
            'approveVotes', 'rejectVotes'])
          && isDocumentId(review.placeId)
          && reviewId == review.userId + '_' + review.placeId
          && isText(review.authorName, 0, 40)
          && review.status == 'pending'
          && review.revision == 1
          && review.approveVotes == 0
          && review.rejectVotes == 0
          && getDocument('places', review.placeId).status == 'published';
      }

      allow get, update, delete: if isMissingDocument();
      allow read: if resource.data.status == 'published';
      allow read: if request.auth != null && resource.data.status == 'pending';
      allow read: if ownsStoredDocument() || isModerator();
      allow create: if isAuthor()
        && isInitialReview(request.resource.data)
        && hasValidOpinion(request.resource.data)
        && isUnderDailyLimit('review', 50);
      allow update: if isEditOfPendingItem(['rating', 'text'])
        && hasValidOpinion(request.resource.data);
      allow delete: if ownsStoredDocument();
    }

    match /votes/{voteId} {
      function isValidVerdict(vote, target) {
        return vote.value in ['approve', 'reject']
          && target.status == 'pending'
          && target.get('source', 'community') == 'community';
      }

      function isEntryOfOpenChallenge(photo) {
        let month = photo.challengeId.split('-');
        return photo.status == 'published'
          && int(month[0]) == request.time.year()
          && int(month[1]) == request.time.month();
      }

      function isValidVote(vote) {
        let target = getDocument(vote.targetType == 'review' ? 'reviews' : 'photos', vote.targetId);
        return voteId == vote.userId + '_' + vote.targetType + '_' + vote.targetId
          && target.userId != vote.userId
          && vote.revision == target.get('revision', 1)
          && (vote.targetType == 'entry'
            ? vote.value == 'like' && isEntryOfOpenChallenge(target)
            : vote.targetType in ['photo', 'review'] && isValidVerdict(vote, target));
      }

      allow get, delete: if isMissingOwnDocument(voteId);
      allow read: if ownsStoredDocument();
      allow create: if isVoter()
        && isNewOwnDocument(['targetType', 'targetId', 'value', 'revision'])
        && isValidVote(request.resource.data);
      allow delete: if ownsStoredDocument()
        && resource.data.targetType == 'entry'
        && isEntryOfOpenChallenge(getDocument('photos', resource.data.targetId));
    }

    match /dangerReports/{reportId} {
      function hasValidDescription(report) {
        return report.type in ['fallen_tree', 'landslide', 'flooding', 'closed', 'other']
          && isText(report.note, 0, 500);
      }

      // createdAt comes from the phone's clock. The trigger corrects a skew within the tolerance.
      function isInitialReport(report) {
        let place = getDocument('places', report.placeId);
        return hasExactFields(report, ['placeId', 'userId', 'type', 'note', 'lat', 'lon',
            'createdAt', 'expiresAt', 'confirmCount', 'status'])
          && isUser(report.userId)
          && isPosition(report.lat, report.lon)
          && report.createdAt <= request.time + duration.value(5, 'm')
          && report.expiresAt == report.createdAt + duration.value(72, 'h')
          && report.confirmCount == 0
          && report.status == 'open'
          && place.status == 'published'
          && place.category == 'trail';
      }

      allow get, update, delete: if isMissingDocument();
      allow read: if resource.data.status == 'open';
      allow read: if ownsStoredDocument() || isModerator();
      allow create: if isAuthor()
        && isDocumentId(reportId)
        && isInitialReport(request.resource.data)
        && hasValidDescription(request.resource.data)
        && isUnderDailyLimit('dangerReport', 20);
      allow update: if ownsStoredDocument()
        && isContributor()
        && resource.data.status == 'open'
        && resource.data.confirmCount == 0
        && changesOnly(['type', 'note'])
        && hasValidDescription(request.resource.data);
      allow delete: if ownsStoredDocument();
    }

    match /dangerConfirmations/{confirmationId} {
      function isValidConfirmation(confirmation) {
        let report = getDocument('dangerReports', confirmation.reportId);
        return confirmationId == confirmation.userId + '_' + confirmation.reportId
          && report.userId != confirmation.userId
          && report.status == 'open'
          && report.expiresAt > request.time;
      }

      allow get: if isMissingOwnDocument(confirmationId);
      allow read: if ownsStoredDocument();
      allow create: if isVoter()
        && isNewOwnDocument(['reportId'])
        && isValidConfirmation(request.resource.data);
    }

    match /submissions/{placeId} {
      function listEditableFields() {
        return ['name', 'category', 'lat', 'lon', 'description', 'photoIds', 'track', 'language'];
      }

      function hasValidContent(submission) {
        return isText(submission.name, 3, 80)
          && submission.name.trim() == submission.name
          && submission.category in listPlaceCategories()
          && isPosition(submission.lat, submission.lon)
          && isText(submission.description, 0, 1000)
          && submission.photoIds is list
          && submission.photoIds.size() >= 1
          && submission.photoIds.size() <= 6
          && submission.photoIds.join(',').size() <= 1205
          && submission.language in ['fr', 'en']
          && (submission.track == null
            || (submission.category == 'trail' && isText(submission.track, 1, 200000)));
      }

      function isInitialSubmission(submission) {
        return isNewOwnDocument(listEditableFields().concat(['placeId', 'status', 'revision']))
          && isDocumentId(placeId)
          && submission.placeId == placeId
          && submission.status == 'pending'
          && submission.revision == 1
          && !hasDocument('places', placeId);
      }

      function isFirstAppeal(submission) {
        return resource.data.status == 'rejected'
          && resource.data.rejectionCause == 'ai'
          && !('appealedAt' in resource.data)
          && request.time < resource.data.checkedAt + duration.value(30, 'd')
          && changesOnly(['appealNote', 'appealedAt'])
          && isText(submission.appealNote, 0, 500)
          && submission.appealedAt == request.time;
      }

      allow get, delete: if isMissingDocument();
      allow read: if ownsStoredDocument() || isModerator();
      allow create: if isAuthor()
        && isInitialSubmission(request.resource.data)
        && hasValidContent(request.resource.data)
        && isUnderDailyLimit('submission', 30);
      allow update: if isEditOfPendingItem(listEditableFields())
        && hasValidContent(request.resource.data)
        && isUnderDailyLimit('submission', 30);
      allow update: if ownsStoredDocument() && isContributor() && isFirstAppeal(request.resource.data);
      allow delete: if ownsStoredDocument() && resource.data.status != 'published';
    }

    match /challenges/{month} {
      allow read: if true;
    }

    match /contentReports/{reportId} {
      function isValidContentReport(report) {
        let collectionNames = { 'photo': 'photos', 'review': 'reviews',
          'dangerReport': 'dangerReports', 'place': 'places' };
        return reportId == report.userId + '_' + report.targetType + '_' + report.targetId
          && hasDocument(collectionNames[report.targetType], report.targetId)
          && report.reason in ['spam', 'offensive', 'inaccurate', 'privacy', 'other']
          && isText(report.note, 0, 500)
          && report.status == 'open';
      }

      allow get: if isMissingOwnDocument(reportId);
      allow read: if ownsStoredDocument() || isModerator();
      allow create: if isContributor()
        && isNewOwnDocument(['targetType', 'targetId', 'reason', 'note', 'status'])
        && isValidContentReport(request.resource.data)
        && isUnderDailyLimit('contentReport', 50);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return isNewOwnDocument(['blockedUserId', 'blockedName'])
          && isDocumentId(block.blockedUserId)
          && block.blockedUserId != block.userId
          && blockId == block.userId + '_' + block.blockedUserId
          && isText(block.blockedName, 0, 40);
      }

      allow get, delete: if isMissingOwnDocument(blockId);
      allow read, delete: if ownsStoredDocument();
      allow create, update: if isOpenAccount() && isValidBlock(request.resource.data);
    }

    match /dailyUsage/{uid} {
      allow get: if isUser(uid);
    }

    match /moderationQueue/{entryId} {
      allow read: if isModerator();
    }

    match /moderationActions/{actionId} {
      allow read: if isModerator();
    }

    // Access is denied unless another rule allows it.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
