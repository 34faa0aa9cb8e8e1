rules_version = '2';

// Clients read; callables write. The one exception is a member's own push token and read marker.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isUser(userId) {
      return isVerified() && request.auth.uid == userId;
    }

    function getMemberPath(shopId) {
      return /databases/$(database)/documents/shops/$(shopId)/members/$(request.auth.uid);
    }

    function isMember(shopId) {
      return isVerified() && exists(getMemberPath(shopId));
    }

    function isOwner(shopId) {
      return isMember(shopId) && get(getMemberPath(shopId)).data.role == 'owner';
    }

    function isValidMemberUpdate() {
      let member = request.resource.data;
      return member.diff(resource.data).affectedKeys().hasOnly(['push_token', 'notifications_read_at'])
        && (member.push_token == null || (member.push_token is string && member.push_token.size() <= 4096))
        && member.notifications_read_at is timestamp;
    }

    match /shops/{shopId} {
      allow get: if isMember(shopId);

      match /{collectionId}/{documentId} {
        allow read: if isMember(shopId) && collectionId in [
          'absences', 'appointment_events', 'appointments', 'categories', 'customers', 'daily_stats', 'member_alerts',
          'notification_logs', 'products', 'sales', 'series', 'services', 'story_items', 'time_blocks', 'workers'
        ];
      }

      match /members/{userId} {
        allow get: if isUser(userId);
        allow read: if isOwner(shopId);
        allow update: if isUser(userId) && isValidMemberUpdate();
      }

      match /invitations/{invitationId} {
        allow read: if isOwner(shopId);
      }
    }

    // The shop picker lists the caller's memberships across shops.
    match /{path=**}/members/{memberId} {
      allow list: if isUser(resource.data.user_id);
    }
  }
}
