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

    function isTripPosition(lat, lon) {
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
          && isTripPosition(trip.destLat, trip.destLon)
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
        && request.resource.data.createdAt == request.time
        && !exists(/databases/$(database)/documents/users/$(request.auth.uid)/deletedTrips/$(tripId));
      allow update: if ownsStoredDocument()
        && isValidTrip(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /users/{uid}/deletedTrips/{tripId} {
      allow create, update: if isUser(uid) && request.resource.data == { 'deletedAt': request.time };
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
          && isTripPosition(place.lat, place.lon)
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
      allow create: if isValidItem(request.resource.data);
      allow update: if ownsStoredDocument() && isValidItem(request.resource.data);
    }

    match /trails/{placeId} {
      allow get: if true;
    }

    // Access is denied unless another rule allows it.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
