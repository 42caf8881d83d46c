rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Access is denied unless another rule allows it.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
