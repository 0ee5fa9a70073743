rules_version = '2';

// Whatever is not allowed here is refused. Rules cannot import the domain package, so tests check
// that the limits and the clean text here agree with it.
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

    // The app raises editCount with each direct write, so that none leaves the document as it was.
    function changesOnly(fields) {
      let changed = request.resource.data.diff(resource.data).affectedKeys();
      return changed.hasOnly(fields.concat(['editCount']))
        && request.resource.data.get('editCount', 0) is int;
    }

    // What cleanLine in the domain package leaves: single spaces, and nothing invisible except
    // the characters that hold an emoji together.
    function isCleanLine(text) {
      let invisible = '\\p{Cc}\\p{Z}\\x{AD}\\x{34F}\\x{61C}\\x{115F}\\x{1160}\\x{17B4}\\x{17B5}'
        + '\\x{180B}-\\x{180F}\\x{200B}-\\x{200F}\\x{202A}-\\x{202E}\\x{2060}-\\x{206F}\\x{2800}'
        + '\\x{3164}\\x{FE00}-\\x{FE0F}\\x{FEFF}\\x{FFA0}\\x{FFF0}-\\x{FFFC}'
        + '\\x{1BCA0}-\\x{1BCA3}\\x{1D173}-\\x{1D17A}\\x{E0000}-\\x{E0FFF}';
      let picture = '[\\x{A9}\\x{AE}\\x{203C}\\x{2049}\\x{2122}-\\x{27FF}\\x{2900}-\\x{2BFF}'
        + '\\x{3030}\\x{303D}\\x{3297}\\x{3299}\\x{1F000}-\\x{1FFFD}]\\x{FE0F}?';
      let keycap = '[0-9#*]\\x{FE0F}\\x{20E3}';
      let regionalFlag = '\\x{1F3F4}[\\x{E0061}-\\x{E007A}]{5}\\x{E007F}';
      let emoji = regionalFlag + '|' + keycap + '|' + picture + '(\\x{200D}' + picture + ')*';
      let word = '(' + emoji + '|[^' + invisible + '])+';
      return text.matches('(' + word + '( ' + word + ')*)?');
    }

    // A pattern counts characters as the app does, where size() would count an emoji twice.
    function isDisplayName(name) {
      return name is string
        && name.matches('.{0,50}')
        && name.replace('[\\p{M}\\x{640}]', '').matches('.{2,}')
        && isCleanLine(name);
    }

    function isCaption(caption) {
      return caption is string && caption.matches('.{0,200}') && isCleanLine(caption);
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
        && resource.data.get('suspended', null) == null
        && changesOnly(['displayName', 'blockedUsers'])
        && isDisplayName(request.resource.data.displayName)
        && isOneBlockChange(resource.data.blockedUsers, request.resource.data.blockedUsers);
    }

    match /camps/{campId} {
      allow get: if mayReadCamp(resource.data);
      // Everybody else lists camps through the directory, which costs one read per 200.
      allow list: if isUser(resource.data.ownerId) || (isSupervisor() && mayReadCamp(resource.data));

      match /photos/{photoId} {
        allow read: if mayReadCamp(campAt(campId));
      }
    }

    match /reviews/{reviewId} {
      allow read: if isUser(resource.data.authorId)
        || (resource.data.status == 'visible' && mayReadCamp(campAt(resource.data.campId)))
        || isSupervisor();
    }

    match /deletedReviews/{reviewId} {
      allow read: if isUser(resource.data.authorId);
    }

    match /albumPhotos/{photoId} {
      allow read: if true;
      allow update: if isUser(resource.data.addedBy)
        && isSupervisor()
        && changesOnly(['caption'])
        && isCaption(request.resource.data.caption);
    }

    match /directory/{page} {
      allow read: if true;
    }

    match /directoryIndex/pages {
      allow get: if true;
    }

    match /suspensions/{uid} {
      allow read: if isSupervisor();
    }

    match /reports/{reportId} {
      allow read: if isSupervisor();
    }

    match /decisions/{decisionId} {
      allow read: if isSupervisor();
    }
  }
}
