rules_version = '2';

// Everything is denied unless a rule below allows it. Roles, approvals, statuses, amounts, ratings
// and settings are written only by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour, so the user document decides.
    function hasAccount() {
      return request.auth != null && getUser().deletionRequestedAt == null;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasAccount();
    }

    function isUserIn(userIds) {
      return request.auth != null && request.auth.uid in userIds && hasAccount();
    }

    function canWriteAs(userId) {
      return isUser(userId) && !getUser().isSuspended;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasOnly(fields) && request.resource.data.keys().hasAll(fields);
    }

    // A regular expression counts code points, as the domain schemas do.
    function isName(value) {
      return value is string && value.matches('(?s).{1,80}') && value.trim() != '';
    }

    function isNote(value) {
      return value is string && value.matches('(?s).{0,300}');
    }

    function isInCambodia(data) {
      return data.lat is number && data.lat >= 9.9 && data.lat <= 14.7
        && data.lng is number && data.lng >= 102.3 && data.lng <= 107.65;
    }

    // Allows one minute of error in the client's estimate of the server's clock.
    function isPastTime(value) {
      return value is number && value <= request.time.toMillis() + 60000;
    }

    function canReadCatalogue(storeId) {
      return isUser(storeId)
        || (hasAccount() && get(/databases/$(database)/documents/stores/$(storeId)).data.approvalStatus == 'approved');
    }

    match /settings/app {
      allow get: if true;
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || resource.data.deletionRequestedAt == null);
      allow update: if canWriteAs(resource.data.authId)
        && changesOnly(['name', 'language'])
        && isName(request.resource.data.name)
        && request.resource.data.language in ['en', 'km'];
    }

    match /addresses/{addressId} {
      function ownsAddressId() {
        return canWriteAs(addressId[0:addressId.size() - 2]) && addressId.matches('.+_[0-9]');
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if ownsAddressId()
        && hasExactly(['userId', 'label', 'lat', 'lng', 'text', 'note', 'isApproximate'])
        && request.resource.data.userId == request.auth.uid
        && isName(request.resource.data.label)
        && isNote(request.resource.data.text) && request.resource.data.text.trim() != ''
        && isNote(request.resource.data.note)
        && request.resource.data.isApproximate is bool
        && isInCambodia(request.resource.data);
      allow delete: if ownsAddressId();
    }

    match /favourites/{favouriteId} {
      allow read: if isUser(resource.data.userId);
      allow create, update: if canWriteAs(request.resource.data.userId)
        && hasExactly(['userId', 'storeId', 'createdAt'])
        && favouriteId == request.auth.uid + '_' + request.resource.data.storeId
        && isPastTime(request.resource.data.createdAt)
        && exists(/databases/$(database)/documents/stores/$(request.resource.data.storeId));
      allow delete: if canWriteAs(resource.data.userId);
    }

    // A store's ID is its owner's uid.
    match /stores/{storeId} {
      allow get: if isUser(storeId) || (hasAccount() && resource.data.approvalStatus == 'approved');
      allow update: if canWriteAs(resource.data.ownerId)
        && changesOnly(['isOpen'])
        && request.resource.data.isOpen is bool;
    }

    match /storeContacts/{storeId} {
      allow get: if isUser(storeId);
    }

    match /sections/{sectionId} {
      allow read: if canReadCatalogue(resource.data.storeId);
    }

    match /products/{productId} {
      allow read: if canReadCatalogue(resource.data.storeId);
      allow update: if canWriteAs(resource.data.storeId)
        && changesOnly(['available'])
        && request.resource.data.available is bool;
    }

    match /orders/{orderId} {
      allow read: if isUser(resource.data.customerId)
        || isUser(resource.data.storeId)
        || isUser(resource.data.driverId)
        || isUser(resource.data.receiverId);
    }

    match /deliveryCodes/{orderId} {
      allow get: if isUserIn(resource.data.readerIds);
    }

    match /dailyTotals/{totalId} {
      allow read: if isUser(resource.data.userId);
    }

    match /driverStates/{driverId} {
      allow get: if isUser(driverId) || isUserIn(resource.data.trackerIds);
      allow update: if canWriteAs(driverId)
        && resource.data.online
        && changesOnly(['lat', 'lng', 'heading', 'updatedAt'])
        && isInCambodia(request.resource.data)
        && request.resource.data.heading >= 0 && request.resource.data.heading <= 360
        && isPastTime(request.resource.data.updatedAt);
    }

    match /offers/{driverId} {
      allow get: if isUser(driverId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /ads/{adId} {
      function isPublic() {
        return resource.data.state == 'active'
          || (resource.data.state == 'sold'
            && request.time.toMillis() < resource.data.soldAt + 7 * 24 * 60 * 60 * 1000);
      }

      allow get: if hasAccount() && isPublic();
      allow read: if isUser(resource.data.ownerId);
    }

    // A thread's ID is {adId}_{buyerId}.
    match /threads/{threadId} {
      function marksRead(userId, readAtField, unreadCountField) {
        return isUser(userId)
          && changesOnly([readAtField, unreadCountField])
          && isPastTime(request.resource.data[readAtField])
          && request.resource.data[unreadCountField] == 0;
      }

      // A buyer listens to the thread before the first message creates it.
      allow get: if resource == null && isUser(threadId.split('_')[1]);
      allow read: if isUserIn(resource.data.participantIds);
      allow update: if marksRead(resource.data.buyerId, 'buyerReadAt', 'buyerUnreadCount')
        || marksRead(resource.data.sellerId, 'sellerReadAt', 'sellerUnreadCount');
    }

    match /messages/{messageId} {
      allow read: if isUser(resource.data.buyerId) || isUser(resource.data.sellerId);
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
