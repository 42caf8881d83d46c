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

    // Access is denied unless another rule allows it.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
