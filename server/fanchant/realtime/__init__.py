"""Socket.IO: the handshake, event handlers and delivery across API processes."""
