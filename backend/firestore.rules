rules_version = '2';

// Whatever is not allowed here is refused, so `counters`, `media` and `reviewBans` are closed to
// all. Rules cannot import LIMITS from the domain package; tests hold the numbers here to it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function caller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isSupervisor() {
      return request.auth != null && caller().role == 'supervisor' && !caller().deleting;
    }

    function campAt(campId) {
      return get(/databases/$(database)/documents/camps/$(campId)).data;
    }

    function mayReadCamp(camp) {
      return camp.status == 'published'
        || isUser(camp.ownerId)
        || (camp.status == 'hidden' && isSupervisor());
    }

    function changedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // A pattern counts characters as the app does, where size() would count an emoji twice.
    function isDisplayName(name) {
      return name is string && name.matches('.{2,50}') && name == name.trim();
    }

    function isCaption(caption) {
      return caption is string && caption.matches('.{0,200}');
    }

    // Rules have no loops, so a write may touch only the one entry that they can then check.
    function isOneBlockChange(before, after) {
      let newIds = after.keys().removeAll(before.keys());
      let newNames = after.values().removeAll(before.values());
      return after.size() <= 500
        && after.diff(before).affectedKeys().size() <= 1
        && (newIds.size() == 0 || newIds[0].size() <= 128)
        && (newNames.size() == 0 || isDisplayName(newNames[0]));
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && !resource.data.deleting
        && changedFields().hasOnly(['displayName', 'blockedUsers'])
        && isDisplayName(request.resource.data.displayName)
        && isOneBlockChange(resource.data.blockedUsers, request.resource.data.blockedUsers);
    }

    match /camps/{campId} {
      allow read: if mayReadCamp(resource.data);

      match /photos/{photoId} {
        allow read: if mayReadCamp(campAt(campId));
      }
    }

    match /reviews/{reviewId} {
      allow read: if isUser(resource.data.authorId)
        || (resource.data.status == 'visible' && mayReadCamp(campAt(resource.data.campId)))
        || isSupervisor();
    }

    match /albumPhotos/{photoId} {
      allow read: if true;
      allow update: if isUser(resource.data.addedBy)
        && isSupervisor()
        && changedFields().hasOnly(['caption'])
        && isCaption(request.resource.data.caption);
    }

    match /directory/{page} {
      allow read: if true;
    }

    match /reports/{reportId} {
      allow read: if isSupervisor();
    }

    match /decisions/{decisionId} {
      allow read: if isSupervisor();
    }
  }
}
